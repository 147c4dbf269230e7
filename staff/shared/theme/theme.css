/* The look of LOOK.md, laid out for a desk. Components use these tokens and classes, never a colour. */
@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import '../../../src/shared/ui/theme/tokens.css';
@import './desk.css';
@import './controls.css';

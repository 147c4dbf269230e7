/* The whole look, as LOOK.md describes it. Components use these tokens and classes, never a colour. */
@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import './tokens.css';
@import './base.css';
@import './layout.css';
@import './rows.css';
@import './controls.css';
@import './ionic.css';

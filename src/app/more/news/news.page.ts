import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';

@Component({
  selector: 'app-news-page',
  imports: [Page, TextPipe],
  template: `<app-page back="/more" [heading]="'more.news' | t" />`,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NewsPage {}

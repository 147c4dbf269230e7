import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  input,
  viewChild,
  type ElementRef,
} from '@angular/core';
import {
  BarController,
  BarElement,
  CategoryScale,
  Chart as ChartJs,
  Legend,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
  type ChartConfiguration,
} from 'chart.js';
import { isDark } from '../theme/is-dark';
import type { Tone } from './notice';

ChartJs.register(BarController, BarElement, LineController, LineElement, PointElement);
ChartJs.register(CategoryScale, LinearScale, Legend, Tooltip);

export interface Series {
  name: string;
  /** One for each label. Null leaves a gap. */
  values: (number | null)[];
  tone?: Tone;
}

/** Stacked bars, or lines. A screen reader gets the same figures as a table. */
@Component({
  selector: 'staff-chart',
  template: `
    <canvas #canvas aria-hidden="true"></canvas>
    <div class="sr-only">
      <table [attr.aria-label]="label()">
        @for (name of labels(); track $index; let at = $index) {
          <tr>
            <th scope="row">{{ name }}</th>
            @for (each of series(); track each.name) {
              @let value = each.values[at] ?? null;
              <td>{{ each.name }} {{ value === null ? '–' : format()(value) }}</td>
            }
          </tr>
        }
      </table>
    </div>
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      height: var(--chart-height, 11rem);
      min-width: 0;
    }
    canvas {
      position: absolute;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Chart {
  readonly label = input.required<string>();
  readonly labels = input.required<string[]>();
  readonly series = input.required<Series[]>();
  readonly type = input<'bar' | 'line'>('bar');
  readonly format = input<(value: number) => string>(String);

  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');

  constructor() {
    afterRenderEffect((onCleanup) => {
      isDark();
      const canvas = this.canvas().nativeElement;
      const chart = new ChartJs(canvas, this.configure(getComputedStyle(canvas)));
      onCleanup(() => chart.destroy());
    });
  }

  private configure(style: CSSStyleDeclaration): ChartConfiguration<'bar' | 'line'> {
    const token = (name: string): string => style.getPropertyValue(`--${name}`);
    const [type, format, series] = [this.type(), this.format(), this.series()];
    const ticks = { color: token('quiet'), font: { family: token('mono'), size: 11, weight: 500 } };
    const axis = { stacked: type === 'bar', border: { display: false } };
    const datasets = series.map(({ name, values, tone = 'accent' }) => ({
      label: name,
      data: values,
      backgroundColor: token(tone),
      borderColor: token(tone),
      ...(type === 'bar'
        ? { maxBarThickness: 20, borderRadius: 2 }
        : { borderWidth: 1.75, pointRadius: 1.5 }),
    }));
    return {
      type,
      data: { labels: this.labels(), datasets },
      options: {
        animation: false,
        maintainAspectRatio: false,
        interaction: { mode: 'index', intersect: false },
        scales: {
          x: { ...axis, grid: { display: false }, ticks: { ...ticks, maxRotation: 0, autoSkipPadding: 12 } },
          y: {
            ...axis,
            beginAtZero: true,
            grid: { color: token('hairline') },
            ticks: { ...ticks, maxTicksLimit: 4, precision: 0, callback: (value) => format(Number(value)) },
          },
        },
        plugins: {
          legend: {
            display: series.length > 1,
            align: 'end',
            labels: { color: ticks.color, font: { family: style.fontFamily }, boxWidth: 8, boxHeight: 8 },
          },
          tooltip: {
            callbacks: { label: ({ dataset, raw }) => `${dataset.label ?? ''}: ${format(Number(raw))}` },
          },
        },
      },
    };
  }
}

/** The values of `data-tone`. */
export type Tone = 'neutral' | 'accent' | 'good' | 'waiting' | 'bad';

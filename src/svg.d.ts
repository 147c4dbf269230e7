/** The build's `loader` option turns an imported icon into its markup. */
declare module '*.svg' {
  const markup: string;
  export default markup;
}

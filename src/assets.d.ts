/** Metro gives an asset id and Vite gives a URL; Skia's loaders take either. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

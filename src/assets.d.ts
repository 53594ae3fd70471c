/** Metro resolves a bundled image to its asset module id. */
declare module '*.jpg' {
  const assetModule: number;
  export default assetModule;
}

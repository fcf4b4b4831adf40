declare module '*.png' {
  /** The id that Metro gives the asset. */
  const assetId: number;
  export default assetId;
}

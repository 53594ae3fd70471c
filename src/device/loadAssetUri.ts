import { Asset } from 'expo-asset';

/** In an Android release build the result is the name of a drawable resource. */
export async function loadAssetUri(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}

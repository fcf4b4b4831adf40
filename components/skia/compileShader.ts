import {Skia, type SkRuntimeEffect} from '@shopify/react-native-skia';

export const compileShader = (source: string): SkRuntimeEffect => {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`The SkSL source does not compile: ${source}`);
  }
  return effect;
};

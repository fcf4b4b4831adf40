import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';
import {loadSkiaImage, releaseSkiaImage} from './images';

interface SkiaImageState {
  /** Null while loading and after a failure. */
  image: SkImage | null;
  hasFailed: boolean;
}

const LOADING: SkiaImageState = {image: null, hasFailed: false};

/** Loads the image file at `path` and, unlike Skia's `useImage`, frees it afterwards. */
export const useSkiaImage = (path: string | null): SkiaImageState => {
  const {files} = useServices();
  const [state, setState] = useState(LOADING);

  useEffect(() => {
    if (path === null) {
      return;
    }
    let isCurrent = true;
    const loading = loadSkiaImage(files, path);
    loading.then(
      image => isCurrent && setState({image, hasFailed: false}),
      () => isCurrent && setState({image: null, hasFailed: true}),
    );
    return () => {
      isCurrent = false;
      setState(LOADING);
      loading.then(releaseSkiaImage, () => {});
    };
  }, [files, path]);

  return state;
};

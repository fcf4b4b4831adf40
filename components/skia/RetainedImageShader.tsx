import {ImageShader, type SkImage} from '@shopify/react-native-skia';
import {useLayoutEffect, type ComponentProps, type FC} from 'react';
import {releaseSkiaImage, retainSkiaImage} from './images';

/** An `ImageShader` whose image is not freed while the canvas can still draw it. */
export const RetainedImageShader: FC<
  ComponentProps<typeof ImageShader> & {image: SkImage}
> = props => {
  const {image} = props;
  useLayoutEffect(() => {
    retainSkiaImage(image);
    return () => releaseSkiaImage(image);
  }, [image]);
  return <ImageShader {...props} />;
};

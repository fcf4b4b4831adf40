import {Fill, Shader, type SkImage} from '@shopify/react-native-skia';
import {useMemo, type FC} from 'react';
import {PixelRatio} from 'react-native';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {RetainedImageShader} from '../../components/skia/RetainedImageShader';
import type {Matrix3} from '../../domain/matrix';
import type {PanoramaEdit} from '../../domain/panorama';
import type {Preview} from '../../store/editor/previews';
import {EDIT_SHADER, getEditUniforms, getImageUniforms} from './editShader';

export type LoadedPreview = Preview<SkImage>;

interface EditedPictureProps {
  preview: LoadedPreview;
  edit: DerivedValue<PanoramaEdit>;
  /** From the output plane to the canvas. */
  viewMatrix: DerivedValue<Matrix3>;
}

/** Fills the canvas with the edited panorama, uncropped. */
export const EditedPicture: FC<EditedPictureProps> = ({
  preview: {image, geometry, source},
  edit,
  viewMatrix,
}) => {
  const imageUniforms = useMemo(
    () => getImageUniforms(geometry, PixelRatio.get()),
    [geometry],
  );
  const uniforms = useDerivedValue(() => ({
    ...imageUniforms,
    ...getEditUniforms(source.bounds, edit.get(), viewMatrix.get()),
  }));
  return (
    <Fill>
      <Shader source={EDIT_SHADER} uniforms={uniforms}>
        <RetainedImageShader
          image={image}
          tx={geometry.wraps ? 'repeat' : 'clamp'}
          ty="clamp"
        />
      </Shader>
    </Fill>
  );
};

import {
  Canvas,
  Fill,
  FilterMode,
  ImageShader,
  Shader,
} from '@shopify/react-native-skia';
import {useEffect, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {compileShader} from '../../../components/skia/compileShader';
import {useSkiaImage} from '../../../components/skia/useSkiaImage';
import type {Lens} from '../../../domain/capture/lens';
import {getViewExtent} from '../../../domain/capture/optics';
import {
  convertQuaternionToMatrix,
  transposeMatrix,
} from '../../../domain/matrix';
import {
  convertPoseToQuaternion,
  invertQuaternion,
  multiplyQuaternions,
} from '../../../domain/rotation';
import {getScenePath} from '../../simulation/scenes';
import type {Controls} from '../controls';
import {useObservable} from '../observable';
import type {Simulation} from '../simulation';
import {getSurface, type Placement} from './placement';

const TEXTURE_WIDTH_PX = 4096;
const TEXTURE_NAME = 'texture.jpg';
/** The mural of `renderMural` reaches this far from its centre. */
const MURAL_HALF_EXTENT = 8;

const LIVE_VIEW_SHADER = compileShader(`
const float PI = 3.14159265359;
uniform shader scene;
uniform float2 sceneSize;
uniform float2 center;
uniform float focalLength;
uniform float3x3 rotation;
uniform float3 position;
uniform float isSurface;

half4 main(float2 pixel) {
  float3 ray = rotation * normalize(float3(pixel - center, focalLength));
  float2 onSphere = float2(atan(ray.x, ray.z) / (2 * PI), asin(ray.y) / PI);
  float2 onSurface = (position.xy + ray.xy * (1 - position.z) / ray.z) / ${
    2 * MURAL_HALF_EXTENT
  };
  return scene.eval((mix(onSphere, onSurface, isSurface) + 0.5) * sceneSize);
}`);

const renderTexture = async (
  {simulator, getCachedDirectory, files}: Simulation,
  scene: Controls['scene'] | 'mural',
): Promise<string> => {
  const name =
    scene === 'custom'
      ? `custom-${await files.getSizeBytes(getScenePath(scene))}`
      : scene;
  const directory = await getCachedDirectory(
    `texture-${name}`,
    outputDirectory => {
      const output = {
        outputPath: `${outputDirectory}/${TEXTURE_NAME}`,
        widthPx: TEXTURE_WIDTH_PX,
      };
      return scene === 'mural'
        ? simulator.runRequest('renderMural', output)
        : simulator.runRequest('renderScene', {
            ...output,
            scenePath: getScenePath(scene),
            bounds: null,
          });
    },
  );
  return `${directory}/${TEXTURE_NAME}`;
};

const getViewUniforms = (
  pose: Placement['pose'],
  surface: Placement['surface'],
) => {
  const orientation = convertPoseToQuaternion(pose);
  const rotation = surface
    ? multiplyQuaternions(
        invertQuaternion(convertPoseToQuaternion(surface.facingPose)),
        orientation,
      )
    : orientation;
  const {x, y, z} = surface?.position ?? {x: 0, y: 0, z: 0};
  return {
    rotation: transposeMatrix(convertQuaternionToMatrix(rotation)),
    position: [x, y, z],
    isSurface: Number(surface !== null),
  };
};

interface LiveViewProps {
  simulation: Simulation;
  lens: Lens;
  showsSurface: boolean;
}

/** Fills its parent with what the lens sees from the simulated phone's placement. */
export const LiveView: FC<LiveViewProps> = ({
  simulation,
  lens,
  showsSurface,
}) => {
  const {scene, isLensCovered} = useObservable(simulation.controls);
  const placement = useObservable(simulation.placement);
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [texturePath, setTexturePath] = useState<string | null>(null);
  const {image} = useSkiaImage(texturePath);

  useEffect(() => {
    renderTexture(simulation, showsSurface ? 'mural' : scene).then(
      setTexturePath,
    );
  }, [simulation, scene, showsSurface]);

  return (
    <View
      testID={image ? 'live-view' : undefined}
      style={styles.view}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {image && !isLensCovered && (
        <Canvas style={{width, height}}>
          <Fill>
            <Shader
              source={LIVE_VIEW_SHADER}
              uniforms={{
                ...getViewUniforms(
                  placement.pose,
                  showsSurface ? getSurface(placement) : null,
                ),
                sceneSize: [image.width(), image.height()],
                center: [width / 2, height / 2],
                focalLength: Math.max(
                  width / getViewExtent(lens.hfovDeg),
                  height / getViewExtent(lens.vfovDeg),
                ),
              }}>
              <ImageShader
                image={image}
                tx="repeat"
                sampling={{filter: FilterMode.Linear}}
              />
            </Shader>
          </Fill>
        </Canvas>
      )}
    </View>
  );
};

const styles = StyleSheet.create({view: {flex: 1, backgroundColor: '#000000'}});

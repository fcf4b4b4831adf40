import {useEffect, useRef, useState, type FC} from 'react';
import {Image, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/layout/Screen';
import {TitleBar} from '../../../components/layout/TitleBar';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../helpers/services';
import {createThemedStyles, RADII, SPACING} from '../../../helpers/theme';
import type {PickedFile} from '../../../services/photoLibrary';
import {getScenePath} from '../../simulation/scenes';
import {ALBUMS, type AlbumId} from './albums';
import {
  EXPORTS_DIRECTORY,
  type PickerRequest,
  type SimulatedLibrary,
} from './simulatedLibrary';

interface LibraryPickerProps {
  library: SimulatedLibrary;
  request: PickerRequest;
}

/** Stands in for the system's photo picker. */
export const LibraryPicker: FC<LibraryPickerProps> = ({
  library,
  request: {kind, finish},
}) => {
  const styles = useStyles();
  const {files} = useServices();
  const fileInput = useRef<HTMLInputElement>(null);
  const [exportNames, setExportNames] = useState<string[]>([]);
  const [isPreparing, setIsPreparing] = useState(false);
  const albumIds = (Object.keys(ALBUMS) as AlbumId[]).filter(
    id => ALBUMS[id].kind === kind,
  );

  useEffect(() => {
    if (kind === 'panorama') {
      library.listExports().then(setExportNames);
    }
  }, [kind, library]);

  const pickFiles = async (
    pickedFiles: Promise<PickedFile[]>,
  ): Promise<void> => {
    setIsPreparing(true);
    finish(await pickedFiles.finally(() => setIsPreparing(false)));
  };

  return (
    <View style={styles.overlay}>
      <Screen
        header={
          <TitleBar
            title={isPreparing ? 'Preparing…' : 'Library'}
            action={
              <Button
                label="Close picker"
                variant="plain"
                onPress={() => finish([])}
              />
            }
          />
        }
        footer={
          <Button
            label="From this computer…"
            icon="upload"
            variant="secondary"
            onPress={() => fileInput.current?.click()}
          />
        }>
        {albumIds.map(id => (
          <Touchable
            key={id}
            testID={`album-${id}`}
            accessibilityLabel={ALBUMS[id].title}
            disabled={isPreparing}
            onPress={() => pickFiles(library.copyAlbum(id))}
            style={styles.album}>
            <Image
              source={{
                uri: files.getUri(`${getScenePath(ALBUMS[id].scene)}.jpg`),
              }}
              style={styles.thumbnail}
            />
            <Text style={styles.title}>{ALBUMS[id].title}</Text>
          </Touchable>
        ))}
        {exportNames.map(name => (
          <Button
            key={name}
            label={name}
            variant="secondary"
            onPress={() =>
              pickFiles(library.copyFiles(EXPORTS_DIRECTORY, [name]))
            }
          />
        ))}
        <input
          ref={fileInput}
          type="file"
          hidden
          multiple={kind === 'photos'}
          onChange={({target}) =>
            pickFiles(library.uploadFiles([...(target.files ?? [])]))
          }
        />
      </Screen>
    </View>
  );
};

const useStyles = createThemedStyles(() => ({
  overlay: {position: 'absolute', inset: 0},
  album: {flexDirection: 'row', alignItems: 'center', gap: SPACING.m},
  thumbnail: {width: 96, height: 56, borderRadius: RADII.s},
  title: {flex: 1},
}));

import type {FC} from 'react';
import {Image, type ImageProps} from 'react-native';
import {useServices} from '../helpers/services';

interface FileImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the app's data directory. */
  path: string;
}

export const FileImage: FC<FileImageProps> = ({path, ...props}) => {
  const {files} = useServices();
  return (
    <Image
      accessibilityIgnoresInvertColors
      {...props}
      source={{uri: files.getUri(path)}}
    />
  );
};

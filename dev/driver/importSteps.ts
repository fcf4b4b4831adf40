import type {AlbumId} from '../browser/library/albums';
import type {Phone} from './phone';

export const importAlbum = async (
  phone: Phone,
  albumId: AlbumId,
): Promise<void> => {
  const source = albumId === 'panVideo' ? 'video' : 'photos';
  await phone.openTab('projects', {name: 'import', params: {source}});
  await phone.pickAlbum(albumId);
};

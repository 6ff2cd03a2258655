import { formatSize, typeOfMime } from '@freelancer-client-work/rules';
import { Platform } from 'react-native';
import { fileTones } from '../../styles/tokens';

const ICONS = {
  image: 'image',
  pdf: 'document-text',
  document: 'document-text',
  sheet: 'grid',
  slides: 'easel',
  text: 'reader',
  zip: 'archive',
};

export function lookOf(file) {
  const { kind } = typeOfMime(file.mimeType);
  return { icon: ICONS[kind], ...fileTones[kind] };
}

/** "PDF · 24 KB". */
export const describeFile = (file) =>
  `${typeOfMime(file.mimeType).extension.toUpperCase()} · ${formatSize(file.sizeBytes)}`;

export const percentOf = ({ progress }) => Math.floor((progress ?? 0) * 100);

export function describeTransfer(transfer) {
  if (transfer.progress === null) return 'Waiting…';
  return transfer.progress < 1 ? `${transfer.verb} ${percentOf(transfer)}%` : 'Finishing…';
}

/** Well beyond the shape of a phone's screen. */
export const isTall = ({ width, height }) => height > 2.6 * width;

export const HAND_OFFS = {
  preview: { icon: 'eye-outline', title: 'Preview' },
  save: { icon: 'download-outline', title: 'Save' },
  share:
    Platform.OS === 'ios'
      ? { icon: 'share-outline', title: 'Share or save' }
      : { icon: 'share-social-outline', title: 'Share' },
};

import {useEffect, useState, type FC} from 'react';
import {Row} from '../../components/forms/Row';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {measureStorageUsage, type StorageUsage} from '../../store/storageUsage';
import {messages} from './messages';

/** Measures again each time that the screen is shown. */
export const StorageRow: FC = () => {
  const translate = useTranslate(messages);
  const {formatBytes} = useFormatters();
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const [usage, setUsage] = useState<
    StorageUsage | 'storageMeasuring' | 'storageUnknown'
  >('storageMeasuring');

  useEffect(() => {
    if (isVisible) {
      dispatch(measureStorageUsage()).then(setUsage, () =>
        setUsage('storageUnknown'),
      );
    }
  }, [dispatch, isVisible]);

  return typeof usage === 'string' ? (
    <Row label={translate('storageUsed')} value={translate(usage)} />
  ) : (
    <Row
      label={translate('storageUsed')}
      hint={translate('storageFree', {size: formatBytes(usage.freeBytes)})}
      value={formatBytes(usage.usedBytes)}
    />
  );
};

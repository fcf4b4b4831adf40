import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {FormSection} from '../../components/forms/FormSection';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SliderRow} from '../../components/forms/SliderRow';
import {Text} from '../../components/Text';
import type {PlanarDirection} from '../../domain/capture/model';
import {isAlongWall, PLANAR_RANGES} from '../../domain/capture/planarGrid';
import {getPlanarPath, type PlanarSetup} from '../../domain/capture/setup';
import {useTranslate} from '../../helpers/locale';
import {
  planarSetupChanged,
  selectCaptureSetup,
} from '../../store/capture/setupSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {ChoiceCard} from './ChoiceCard';
import {ChoiceCardGroup} from './ChoiceCardGroup';
import {DirectionDrawing} from './DirectionDrawing';
import {directionMessages, messages} from './messages';

/** In rows of three, so that each direction stands above its opposite. */
const DIRECTION_ORDER: PlanarDirection[] = [
  'right',
  'up',
  'forward',
  'left',
  'down',
  'back',
];

export const PlanarSection: FC = () => {
  const dispatch = useAppDispatch();
  const intl = useIntl();
  const translate = useTranslate(messages);
  const translateDirection = useTranslate(directionMessages);
  const {planar} = useAppSelector(selectCaptureSetup);
  const changeSetup = (change: Partial<PlanarSetup>): void => {
    dispatch(planarSetupChanged(change));
  };
  const formatMetres = (lengthM: number): string =>
    translate('metres', {length: intl.formatNumber(lengthM)});

  return (
    <>
      <ChoiceCardGroup label={translate('direction')}>
        {DIRECTION_ORDER.map(direction => {
          const isSelected = direction === planar.direction;
          return (
            <ChoiceCard
              key={direction}
              label={translateDirection(direction)}
              isSelected={isSelected}
              onPress={() => changeSetup({direction})}>
              <DirectionDrawing
                path={getPlanarPath({...planar, direction})}
                isSelected={isSelected}
              />
              <Text variant="secondary" color={isSelected ? 'accent' : 'text'}>
                {translateDirection(direction)}
              </Text>
            </ChoiceCard>
          );
        })}
      </ChoiceCardGroup>
      <FormSection>
        {!isAlongWall(planar.direction) && (
          <SegmentedRow
            label={translate('surface')}
            options={[
              {value: false, label: translate('floor')},
              {value: true, label: translate('ceiling')},
            ]}
            value={planar.isOverhead}
            onChange={isOverhead => changeSetup({isOverhead})}
          />
        )}
        <SliderRow
          label={translate('distance')}
          hint={translate('distanceHint')}
          value={planar.distanceM}
          range={PLANAR_RANGES.distanceM}
          formatValue={formatMetres}
          onChange={distanceM => changeSetup({distanceM})}
        />
        <SliderRow
          label={translate('length')}
          hint={translate('lengthHint')}
          value={planar.lengthM}
          range={PLANAR_RANGES.lengthM}
          formatValue={formatMetres}
          onChange={lengthM => changeSetup({lengthM})}
        />
      </FormSection>
    </>
  );
};

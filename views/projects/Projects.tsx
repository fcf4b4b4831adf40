import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../services/navigation';

export const Projects: FC<ScreenParams['projects']> = () => <Screen />;

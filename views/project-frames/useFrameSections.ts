import {useMemo} from 'react';
import {listStackSections, type StackSection} from '../../domain/frameStacks';
import type {ProjectDocument} from '../../domain/project';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

export interface FrameSection extends StackSection {
  label: string;
}

export const useFrameSections = (document: ProjectDocument): FrameSection[] => {
  const translate = useTranslate(messages);
  return useMemo(() => {
    const sections = listStackSections(document);
    const groupCount = sections.filter(({groupId}) => groupId !== null).length;
    return sections.map((section, index) => {
      const stackCount = section.stacks.length;
      const frameCount = section.stacks.flatMap(({frames}) => frames).length;
      let key: keyof typeof messages =
        stackCount < frameCount ? 'bracketCount' : 'frameCount';
      if (groupCount > 0 && section.groupId === null) {
        key = 'leftOut';
      } else if (groupCount > 1) {
        key = 'group';
      }
      return {
        ...section,
        label: translate(key, {number: index + 1, stackCount, frameCount}),
      };
    });
  }, [document, translate]);
};

import {importTestProject} from '../../support/projects';
import {renderScreen} from '../../support/renderScreen';

export const renderDetail = async (
  arrange = _project => {},
  photoCount = 4,
) => {
  const project = await importTestProject({photoCount});
  await arrange(project);
  const {navigator} = await renderScreen(
    'projectDetail',
    {projectId: project.projectId},
    project.app,
  );
  return {...project, navigator};
};

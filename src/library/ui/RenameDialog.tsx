import type { ReactElement } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { NameDialog } from '../../ui/NameDialog';
import { MAX_NAME_LENGTH } from '../names';
import { renameProject } from '../saving';
import type { Project } from '../types';

type Props = { project: Pick<Project, 'id' | 'name'>; onClose: () => void };

export function RenameDialog({ project, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <NameDialog
      title="Rename"
      initialName={project.name}
      maxLength={MAX_NAME_LENGTH}
      onSave={name => {
        void dispatch(renameProject(project.id, name));
        onClose();
      }}
      onClose={onClose}
    />
  );
}

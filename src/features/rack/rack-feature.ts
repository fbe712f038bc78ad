import type { Feature } from '../../widgets/navigation/feature';
import { PipeEditorScreen } from './pipe-editor-screen';
import { PipeScreen } from './pipe-screen';

declare global {
  interface StackParams {
    Pipe: { pipeId: string };
    PipeEditor: { pipeId?: string } | undefined;
  }
}

export const rackFeature: Feature = {
  screens: {
    Pipe: { path: 'pipes/:pipeId', title: 'Pipe', component: PipeScreen },
    PipeEditor: { path: 'pipe-editor/:pipeId?', title: 'Pipe editor', component: PipeEditorScreen },
  },
};

import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    Pipe: { pipeId: string };
    PipeEditor: { pipeId?: string } | undefined;
  }
}

export const rackFeature: Feature = {
  routes: {
    Pipe: { path: 'pipes/:pipeId', title: 'Pipe', tab: 'Rack' },
    PipeEditor: { path: 'pipe-editor/:pipeId?', title: 'Pipe editor', tab: 'Rack' },
  },
};

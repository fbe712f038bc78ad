import type { ComponentType } from 'react';
import type { Page } from '../../../domain/records/schemas';

export const TinFacts: ComponentType<{ page: Page }> = () => null;

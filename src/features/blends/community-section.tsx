import type { ComponentType } from 'react';
import type { Page } from '../../domain/records/schemas';

export const CommunitySection: ComponentType<{ blendId: string; pages: Page[] }> = () => null;

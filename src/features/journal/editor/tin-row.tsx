import type { ComponentType } from 'react';
import type { PageForm } from './use-page-form';

export const TinRow: ComponentType<{ form: PageForm }> = () => null;

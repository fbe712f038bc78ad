import type { ComponentType } from 'react';

export const AccountSection: ComponentType = () => null;

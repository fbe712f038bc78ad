import type { ComponentType } from 'react';

export const PremiumSection: ComponentType = () => null;

import type { ComponentType } from 'react';

export const BackupRow: ComponentType = () => null;

export const backup = {restore: 'Restore from a backup'};

import {INITIAL_CHECKSUM, updateChecksum} from '@domain/backup/checksum';

test('the checksum keeps the value that existing backups depend on', () => {
  expect(['Daysworth', 'backup'].reduce(updateChecksum, INITIAL_CHECKSUM)).toBe(
    2_578_424_108,
  );
});

import { account } from './account';
import { auth } from './auth';
import { billing } from './billing';
import { bookList } from './bookList';
import { capacity } from './capacity';
import { common } from './common';
import { libraries } from './libraries';
import { listImport } from './listImport';
import { photoScan } from './photoScan';
import { privacy } from './privacy';
import { scan } from './scan';
import { sharing } from './sharing';
import { sync } from './sync';

export const en = {
  account,
  auth,
  billing,
  bookList,
  capacity,
  common,
  libraries,
  listImport,
  photoScan,
  privacy,
  scan,
  sharing,
  sync,
};

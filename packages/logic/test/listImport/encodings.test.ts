import { expect, it } from 'vitest';
import { readBookListFile } from '../../src';

it.each([
  ['Polish in Windows-1250', 'Title\nPan Wo\xB3odyjowski'],
  [
    'Slovak in Windows-1250, with a byte that Windows-1252 leaves undefined',
    'Title,Author\nSie\x9D,Kate Quinn',
  ],
  ['Turkish in Windows-1254', 'Benim Ad\xFDm K\xFDrm\xFDz\xFD by Orhan Pamuk'],
  ['French in Windows-1252', 'Title\nLes Mis\xE9rables'],
])('reports that it assumed the encoding of %s', (_, byteString) => {
  expect(readBookListFile(Buffer.from(byteString, 'latin1')).isEncodingAssumed).toBe(true);
});

it.each([
  ['ASCII', Buffer.from('Title\r\nDune\r\n')],
  ['UTF-8', Buffer.from('Title\nPan Wołodyjowski')],
  ['UTF-16', Buffer.from('\uFEFFTitle\nPan Wołodyjowski', 'utf16le')],
  ['a Babelio export', Buffer.from('Titre;Auteur;Statut\nL\xE9on;Zola;A lire', 'latin1')],
])('assumes nothing about %s', (_, bytes) => {
  expect(readBookListFile(bytes).isEncodingAssumed).toBe(false);
});

export { buildDevApp as setup } from '../../dev/web/buildDevApp';

export { default } from '../common/TextLink';

export { tidySelection } from './tidying';

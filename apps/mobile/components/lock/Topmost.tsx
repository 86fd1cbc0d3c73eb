export { Fragment as Topmost } from 'react';

// All that needs the spreadsheet libraries. It is one module, since the web export puts what two share into the launch.
export { ExportForm } from './ExportForm';
export { ImportScreen } from './ImportScreen';

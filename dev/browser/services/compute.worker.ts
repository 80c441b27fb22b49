import { expose } from 'comlink';
import { writeChart } from '../../../src/analysis/charting/writeChart';

expose({ writeChart });

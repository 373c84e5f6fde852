import './src/global.css';
import { Castlark } from './src/core/Castlark';

export default function App({ billing = null }) {
  return <Castlark billing={billing} />;
}

// The app's entry for `npm start` and the browser tests: the release's app, with the fake Billing passed in.
import { registerRootComponent } from 'expo';
import App from '../App';
import { fakeBilling } from './billing/fakeBilling';
import { StoreSheet } from './billing/StoreSheet';

function AppWithSampleStore() {
  return (
    <>
      <App billing={fakeBilling} />
      <StoreSheet />
    </>
  );
}

registerRootComponent(AppWithSampleStore);

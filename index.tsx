import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { deviceStorage } from '@/services/storage/deviceStorage';
import App from './App';

function Root(): ReactNode {
  return <App storage={deviceStorage} />;
}

registerRootComponent(Root);

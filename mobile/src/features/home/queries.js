import { keys } from '../../api/keys';
import { useRead } from '../../api/read';

export const useHome = () => useRead(keys.home, '/home');

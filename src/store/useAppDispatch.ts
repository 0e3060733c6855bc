import { useDispatch } from 'react-redux';

import type { AppDispatch } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

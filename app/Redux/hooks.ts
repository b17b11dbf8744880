import {useDispatch, useSelector} from 'react-redux';
import type {AppState, Dispatcher} from './createAppStore';

export const useAppDispatch = useDispatch.withTypes<Dispatcher>();
export const useAppSelector = useSelector.withTypes<AppState>();

import {createSlice} from '@reduxjs/toolkit';

// SEAM
export const romCaptureSlice = createSlice({name: 'romCapture', initialState: {}, reducers: {}});

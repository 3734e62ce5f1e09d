export * from '../../dev/demo/chance'; // SEAM

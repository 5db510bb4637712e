/** Paper sizes in points, as the phones' printers take them. */
export const PAPER_POINTS = {
  a4: {width: 595, height: 842},
  letter: {width: 612, height: 792},
};

/** The ready-made colours of the colour picker. */
export const SWATCHES: readonly {name: string; color: string}[] = [
  {name: 'White', color: '#FFFFFF'},
  {name: 'Black', color: '#000000'},
  {name: 'Red', color: '#F03E3E'},
  {name: 'Yellow', color: '#FFD43B'},
  {name: 'Blue', color: '#2F6BFF'},
  {name: 'Cream', color: '#F4EBDA'},
  {name: 'Orange', color: '#FF8A3D'},
  {name: 'Lime', color: '#C0F23C'},
  {name: 'Green', color: '#12B886'},
  {name: 'Cyan', color: '#3BD5F5'},
  {name: 'Navy', color: '#14213D'},
  {name: 'Violet', color: '#845EF7'},
  {name: 'Pink', color: '#FF7AB8'},
  {name: 'Grey', color: '#868E96'},
];

/** The month views' art, January first. */
export const MONTH_THUMBNAILS: number[] = [
  require('@assets/thumbnails/01.webp'),
  require('@assets/thumbnails/02.webp'),
  require('@assets/thumbnails/03.webp'),
  require('@assets/thumbnails/04.webp'),
  require('@assets/thumbnails/05.webp'),
  require('@assets/thumbnails/06.webp'),
  require('@assets/thumbnails/07.webp'),
  require('@assets/thumbnails/08.webp'),
  require('@assets/thumbnails/09.webp'),
  require('@assets/thumbnails/10.webp'),
  require('@assets/thumbnails/11.webp'),
  require('@assets/thumbnails/12.webp'),
];

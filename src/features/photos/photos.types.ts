export interface CaptionedPhoto {
  url: string;
  caption?: string;
}

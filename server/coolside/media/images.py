from io import BytesIO

from PIL import Image, ImageOps

from coolside.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 70
MAX_EDGE_PIXELS = 1600
MAX_PIXEL_COUNT = 40_000_000


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


def convert_to_jpeg(content: bytes) -> bytes:
    """Return an upright JPEG of at most MAX_EDGE_PIXELS, with no metadata."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise InvalidImageError(
                f"size={image.width}x{image.height} exceeds max_pixel_count={MAX_PIXEL_COUNT}"
            )
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError(f"file is not an image: cause={type(error).__name__}") from None
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

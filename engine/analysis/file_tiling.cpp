#include "analysis/file_tiling.hpp"

#include "analysis/geometry_inference.hpp"
#include "analysis/upright_rows.hpp"
#include "io/gpano.hpp"
#include "io/image_reader.hpp"

namespace cyclora {

TilePyramid buildTilePyramid(const std::filesystem::path& path, const std::filesystem::path& outputDirectory,
                             const JobContext& context) {
  const ImageInfo info = readImageInfo(path, context);
  const std::optional<GPano> gpano = parseGPano(info.xmp);
  TilePyramid pyramid =
      planTilePyramid(outputDirectory, inferGeometry(getUprightSize(info), gpano, info.camera), context);
  if (gpano)
    pyramid.tilt = {.pitchDeg = gpano->posePitchDeg.value_or(0), .rollDeg = gpano->poseRollDeg.value_or(0)};
  // The tiles subsample chroma again.
  const auto reader = openRowReader(path, {.interpolatesChroma = false}, context);
  const auto writer = createTilePyramidWriter(pyramid, ColorSpace::Srgb, context);
  streamUprightRows(*reader, info.orientation, *writer, pyramid.directory, context);
  writer->finish();
  return pyramid;
}

}  // namespace cyclora

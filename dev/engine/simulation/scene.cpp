#include "simulation/scene.hpp"

#include <algorithm>
#include <array>
#include <cmath>
#include <map>
#include <mutex>
#include <numbers>
#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "core/parallel.hpp"
#include "core/rotation.hpp"
#include "io/image_reader.hpp"
#include "simulation/shape_texture.hpp"

namespace cyclora {
namespace {

constexpr int kMipReductionCount = 4;
constexpr int kProceduralFaceSizePx = 768;
constexpr int kMuralSizePx = 4096;
constexpr int kMinPhotoFaceSizePx = 1024;
constexpr int kMaxPhotoFaceSizePx = 2560;
constexpr std::array kFaceFileNames{"posx.jpg", "negx.jpg", "posy.jpg", "negy.jpg", "posz.jpg", "negz.jpg"};

std::vector<cv::Scalar> createPalette(double detailStrength) {
  return {{205, 192, 168, detailStrength}, {196, 98, 66, detailStrength}, {208, 160, 72, detailStrength},
          {52, 118, 124, detailStrength},  {44, 62, 92, detailStrength},  {128, 156, 128, detailStrength},
          {200, 146, 128, detailStrength}, {104, 62, 70, detailStrength}};
}

// Inverse of projectToFace, for the texel (column, row) of a face of `faceSize` texels.
cv::Vec3f getTexelDirection(int faceIndex, int column, int row, int faceSize) {
  const auto x = static_cast<float>(kFaceHalfExtent * ((2.0 * column + 1) / faceSize - 1));
  const auto y = static_cast<float>(kFaceHalfExtent * ((2.0 * row + 1) / faceSize - 1));
  const std::array<cv::Vec3f, kFaceCount> directions{
      {{1, y, -x}, {-1, y, x}, {x, -1, y}, {x, 1, -y}, {x, y, 1}, {-x, y, -1}}};
  return directions[faceIndex];
}

cv::Mat getFace(const cv::Mat& faces, int faceIndex) {
  return faces.rowRange(faceIndex * faces.cols, (faceIndex + 1) * faces.cols);
}

ScenePointer createScene(bool isMural, const cv::Mat& texture) {
  return std::make_shared<Scene>(Scene{isMural, buildMipLevels(texture, kMipReductionCount)});
}

void paintSky(cv::Mat& faces, double skyPitchDeg) {
  const double minHeight = std::sin(convertToRadians(skyPitchDeg));
  for (int row = 0; row < faces.rows; ++row) {
    for (int column = 0; column < faces.cols; ++column) {
      const double height =
          -cv::normalize(getTexelDirection(row / faces.cols, column, row % faces.cols, faces.cols))[1];
      if (height > minHeight) {
        faces.at<cv::Vec4b>(row, column) = cv::Vec4d(150 - 30 * height, 180 - 20 * height, 220, 0);
      }
    }
  }
}

ScenePointer createProceduralSphere(const ProceduralSphereOptions& options) {
  cv::Mat faces(kProceduralFaceSizePx * kFaceCount, kProceduralFaceSizePx, CV_8UC4);
  drawRandomShapes(faces, {.minRadiusPx = 3,
                           .maxRadiusPx = 96,
                           .palette = createPalette(255),
                           .brightnessSpread = 0.15,
                           .seed = options.seed});
  if (options.skyPitchDeg < 90) paintSky(faces, options.skyPitchDeg);
  return createScene(false, faces);
}

ScenePointer createMural() {
  cv::Mat texture(kMuralSizePx, kMuralSizePx, CV_8UC4);
  drawRandomShapes(
      texture,
      {.minRadiusPx = 6, .maxRadiusPx = 96, .palette = createPalette(160), .brightnessSpread = 0.15});
  return createScene(true, texture);
}

// A photo of the whole sphere, and the pixel of it that shows a direction.
struct SpherePhoto {
  cv::Mat image;
  double pixelsPerRadian;
  std::function<cv::Point2f(const cv::Vec3f&)> locateDirection;
  cv::BorderTypes border;
};

cv::Mat readPhoto(const std::filesystem::path& path, int reduction, const JobContext& context) {
  return convertTo8Bit(readStoredImage(path, {.reduction = reduction}, context));
}

SpherePhoto readEquirectangularPhoto(const std::filesystem::path& path, const JobContext& context) {
  constexpr int kMaxWidthPx = 12000;
  const int storedWidth = readImageInfo(path, context).storedSize.width;
  const int reduction = storedWidth > 2 * kMaxWidthPx ? 4 : storedWidth > kMaxWidthPx ? 2 : 1;
  const cv::Mat image = readPhoto(path, reduction, context);
  const cv::Size2f size = image.size();
  const auto locateDirection = [size](const cv::Vec3f& direction) {
    constexpr float kPi = std::numbers::pi_v<float>;
    const float longitude = std::atan2(direction[0], direction[2]);
    const float latitude = std::atan2(direction[1], std::hypot(direction[0], direction[2]));
    // The clamp keeps the bicubic kernel from wrapping from one pole to the other.
    return cv::Point2f((longitude / (2 * kPi) + 0.5F) * size.width - 0.5F,
                       std::clamp((latitude / kPi + 0.5F) * size.height - 0.5F, 1.0F, size.height - 2));
  };
  return {image, image.cols / (2 * std::numbers::pi), locateDirection, cv::BORDER_WRAP};
}

SpherePhoto readCubePhoto(const std::filesystem::path& directory, const JobContext& context) {
  constexpr int kPaddingPx = 2;
  std::vector<cv::Mat> paddedFaces(kFaceCount);
  for (int index = 0; index < kFaceCount; ++index) {
    cv::copyMakeBorder(readPhoto(directory / kFaceFileNames[index], 1, context), paddedFaces[index],
                       kPaddingPx, kPaddingPx, kPaddingPx, kPaddingPx, cv::BORDER_REPLICATE);
  }
  cv::Mat image;
  cv::vconcat(paddedFaces, image);
  const auto paddedSize = static_cast<float>(image.cols);
  const float halfSize = paddedSize / 2 - kPaddingPx;
  const auto locateDirection = [paddedSize, halfSize](const cv::Vec3f& direction) {
    const FacePoint point = projectToFace(direction[0], direction[1], direction[2]);
    const float centre = (paddedSize - 1) / 2;
    return cv::Point2f(centre + point.x * halfSize,
                       static_cast<float>(point.faceIndex) * paddedSize + centre + point.y * halfSize);
  };
  return {image, halfSize, locateDirection, cv::BORDER_REPLICATE};
}

// Fine detail follows the photo's own gradient, so it stays on textures and edges and leaves sky plain.
cv::Mat measureDetailStrength(const cv::Mat& face) {
  // Gradients are in sRGB levels for each 1/512 of the face's side.
  constexpr double kGradientUnitCount = 512;
  constexpr double kNoiseGradient = 1;
  constexpr double kMaxGradient = 7;
  constexpr double kAmplitudePerGradient = 3600;
  constexpr double kSobelGain = 8;
  cv::Mat luma;
  cv::cvtColor(face, luma, cv::COLOR_RGB2GRAY);
  const double scale = face.cols / kGradientUnitCount / kSobelGain;
  cv::Mat gradientX;
  cv::Mat gradientY;
  cv::Sobel(luma, gradientX, CV_32F, 1, 0, 3, scale);
  cv::Sobel(luma, gradientY, CV_32F, 0, 1, 3, scale);
  cv::Mat gradient;
  cv::magnitude(gradientX, gradientY, gradient);
  // The sampler multiplies the detail by this brightness, which would make it strongest in clouds.
  cv::Mat brightness;
  luma.convertTo(brightness, CV_32F, 1, kDetailPedestal);
  cv::Mat strength;
  cv::divide(cv::min(gradient, kMaxGradient) - kNoiseGradient, brightness, strength, kAmplitudePerGradient,
             CV_8U);
  return strength;
}

cv::Mat resampleFace(const SpherePhoto& photo, int faceIndex, int faceSize) {
  cv::Mat_<cv::Point2f> map(faceSize, faceSize);
  for (int row = 0; row < faceSize; ++row) {
    for (int column = 0; column < faceSize; ++column) {
      map(row, column) = photo.locateDirection(getTexelDirection(faceIndex, column, row, faceSize));
    }
  }
  cv::Mat face;
  cv::remap(photo.image, face, map, cv::noArray(), cv::INTER_CUBIC, photo.border);
  return face;
}

ScenePointer createPhotoSphere(const std::filesystem::path& path, const JobContext& context) {
  const SpherePhoto photo = std::filesystem::is_directory(path) ? readCubePhoto(path, context)
                                                                : readEquirectangularPhoto(path, context);
  constexpr int kSizeStepPx = 1 << kMipReductionCount;
  const int faceSize =
      std::clamp(cvRound(2 * kFaceHalfExtent * photo.pixelsPerRadian / kSizeStepPx) * kSizeStepPx,
                 kMinPhotoFaceSizePx, kMaxPhotoFaceSizePx);
  const cv::Mat faces(faceSize * kFaceCount, faceSize, CV_8UC4);
  runInParallel(context, kFaceCount, [&](int faceIndex) {
    const cv::Mat colors = resampleFace(photo, faceIndex, faceSize);
    cv::merge(std::vector{colors, measureDetailStrength(colors)}, getFace(faces, faceIndex));
  });
  return createScene(false, faces);
}

}  // namespace

ScenePointer getProceduralSphere(const ProceduralSphereOptions& options) {
  static std::mutex mutex;
  static std::map<std::pair<int, double>, ScenePointer> scenes;
  const std::lock_guard lock(mutex);
  ScenePointer& scene = scenes[{options.seed, options.skyPitchDeg}];
  if (!scene) scene = createProceduralSphere(options);
  return scene;
}

ScenePointer getMural() {
  static const ScenePointer mural = createMural();
  return mural;
}

ScenePointer getPhotoSphere(const std::filesystem::path& path, const JobContext& context) {
  static std::mutex mutex;
  static std::filesystem::path cachedPath;
  static ScenePointer cachedScene;
  const std::lock_guard lock(mutex);
  if (path != cachedPath || !cachedScene) {
    cachedScene = createPhotoSphere(path, context);
    cachedPath = path;
  }
  return cachedScene;
}

}  // namespace cyclora

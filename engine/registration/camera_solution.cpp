#include "registration/camera_solution.hpp"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <tuple>

#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr double kFullFrameHalfDiagonalMm = 21.635;
constexpr double kTypicalFocalLengthMm = 30;
constexpr double kMinFocalLengthMm = 5;
constexpr double kMaxFocalLengthMm = 3000;
constexpr double kTypicalSensorAspectRatio = 4.0 / 3;
constexpr double kMinSensorAspectRatio = 1.3;
constexpr double kMaxSensorAspectRatio = 1.6;
// The usable image circle of a 180° fisheye.
constexpr double kImageCircleAngleRad = convertToRadians(86);

using LensKey = std::tuple<std::string, std::optional<double>, std::optional<double>, long>;

// Portrait and landscape frames of one camera share a lens, as do resized copies.
LensKey getLensKey(const SourceFrame& frame) {
  constexpr double kAspectSteps = 12;
  const CameraSettings& camera = frame.info.camera;
  return {camera.cameraModel, camera.focalLengthMm, camera.focalLength35Mm,
          std::lround(kAspectSteps * std::abs(std::log(frame.size.aspectRatio())))};
}

// Returns the radius in half diagonals if most frames show an image circle; dark frames hide it.
std::optional<double> findSharedImageCircle(const SourceFrames& frames,
                                            const std::vector<int>& frameIndices) {
  std::vector<double> radii;
  for (const int frameIndex : frameIndices) {
    const SourceFrame& frame = frames[frameIndex];
    if (frame.imageCircleRadiusPx)
      radii.push_back(*frame.imageCircleRadiusPx / getHalfDiagonalPx(frame.size));
  }
  return 2 * radii.size() >= frameIndices.size() ? std::optional(computeMedian(radii)) : std::nullopt;
}

// Returns the sensor's diagonal over the frame's. Cameras report the equivalent focal length of their whole
// sensor, also when they crop it to 16:9 or to a square.
double estimateCropFactor(cv::Size size) {
  const double aspectRatio = std::max(size.aspectRatio(), 1 / size.aspectRatio());
  if (aspectRatio >= kMinSensorAspectRatio && aspectRatio <= kMaxSensorAspectRatio) return 1;
  const double sensorShortSide = std::max(1.0, aspectRatio / kTypicalSensorAspectRatio);
  return sensorShortSide * std::hypot(1, kTypicalSensorAspectRatio) / std::hypot(1, aspectRatio);
}

Lens createLens(const SourceFrame& frame, std::optional<double> imageCircleRadius) {
  const double focalLengthMm = frame.info.camera.focalLength35Mm.value_or(0) * estimateCropFactor(frame.size);
  const bool isValid = focalLengthMm >= kMinFocalLengthMm && focalLengthMm <= kMaxFocalLengthMm;
  const double focalLength =
      imageCircleRadius ? *imageCircleRadius / kImageCircleAngleRad
                        : (isValid ? focalLengthMm : kTypicalFocalLengthMm) / kFullFrameHalfDiagonalMm;
  return {.type = imageCircleRadius ? LensType::Fisheye : LensType::Rectilinear,
          .focalLength = focalLength,
          .expectedFocalLength = focalLength,
          .isFocalLengthKnown = isValid || imageCircleRadius};
}

std::optional<CameraPose> getCapturePose(const SourceFrame& frame, const Lens& lens,
                                         MotionModel motionModel) {
  const InputFrame& input = frame.input;
  if (motionModel == MotionModel::Rotation && input.pose) return CameraPose{buildRotation(*input.pose).t()};
  if (motionModel == MotionModel::Translation && input.surfaceOffset) {
    const double frameWidth = frame.size.width / (lens.focalLength * getHalfDiagonalPx(frame.size));
    return CameraPose{.position = cv::Vec3d(input.surfaceOffset->x, input.surfaceOffset->y, 0) * frameWidth};
  }
  return std::nullopt;
}

}  // namespace

CameraSolution createSolution(const SourceFrames& frames, const std::vector<int>& frameIndices,
                              MotionModel motionModel) {
  std::map<LensKey, std::vector<int>> frameIndicesByLens;
  for (const int frameIndex : frameIndices)
    frameIndicesByLens[getLensKey(frames[frameIndex])].push_back(frameIndex);

  CameraSolution solution{.motionModel = motionModel};
  for (const auto& [key, lensFrameIndices] : frameIndicesByLens) {
    const std::optional<double> circleRadius = findSharedImageCircle(frames, lensFrameIndices);
    const Lens lens = createLens(frames[lensFrameIndices.front()], circleRadius);
    for (const int frameIndex : lensFrameIndices) {
      const SourceFrame& frame = frames[frameIndex];
      View& view = solution.views[frameIndex];
      view.size = frame.size;
      if (circleRadius) view.imageCircleRadiusPx = *circleRadius * getHalfDiagonalPx(frame.size);
      view.lensIndex = static_cast<int>(solution.lenses.size());
      view.capturePose = getCapturePose(frame, lens, motionModel);
      view.pose = view.capturePose.value_or(CameraPose());
    }
    solution.lenses.push_back(lens);
  }
  return solution;
}

std::vector<int> selectPosedFrames(const SourceFrames& frames, std::vector<int> frameIndices) {
  std::erase_if(frameIndices, [&](int frameIndex) {
    return !frames[frameIndex].input.pose && !frames[frameIndex].input.surfaceOffset;
  });
  return frameIndices;
}

bool hasCapturePoses(const CameraSolution& solution) {
  return std::any_of(solution.views.begin(), solution.views.end(),
                     [](const auto& entry) { return entry.second.capturePose.has_value(); });
}

MotionModel getCaptureMotionModel(const SourceFrames& frames, const std::vector<int>& frameIndices) {
  const bool hasOffsets = std::any_of(frameIndices.begin(), frameIndices.end(), [&](int frameIndex) {
    return frames[frameIndex].input.surfaceOffset.has_value();
  });
  return hasOffsets ? MotionModel::Translation : MotionModel::Rotation;
}

double measureSurfaceRollRad(const CameraPose& pose) {
  return std::atan2(pose.worldToCamera(0, 1), pose.worldToCamera(0, 0));
}

const Lens& getFirstLens(const CameraSolution& solution) {
  return solution.lenses[solution.views.begin()->second.lensIndex];
}

FrameCamera buildCamera(const View& view, const Lens& lens) {
  const double halfDiagonalPx = getHalfDiagonalPx(view.size);
  const cv::Vec3d& position = view.pose.position;
  // Subtracts the position from a point of the surface z = 1.
  const cv::Matx33d translation(1, 0, -position[0], 0, 1, -position[1], 0, 0, 1 - position[2]);
  return {.size = view.size,
          .worldToCamera = view.pose.worldToCamera * translation,
          .focalPx = lens.focalLength * halfDiagonalPx,
          .lensType = lens.type,
          .distortion = lens.distortion,
          .axisOffsetPx = lens.axisOffset * halfDiagonalPx,
          .imageCircleRadiusPx = view.imageCircleRadiusPx};
}

FrameCameras buildCameras(const CameraSolution& solution) {
  FrameCameras cameras;
  for (const auto& [frameIndex, view] : solution.views) {
    cameras[frameIndex] = buildCamera(view, solution.lenses[view.lensIndex]);
  }
  return cameras;
}

double measureSolutionError(const CameraSolution& solution) {
  return computeMedian(measureMatchErrors(buildCameras(solution), solution.pairs));
}

}  // namespace cyclora

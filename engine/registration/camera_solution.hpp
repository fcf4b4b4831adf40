#pragma once

#include <map>
#include <optional>
#include <vector>

#include "registration/camera_overlap.hpp"
#include "registration/source_frame.hpp"

namespace cyclora {

// What the frames of one lens and zoom setting share. Lengths are in half diagonals of the frame.
struct Lens {
  LensType type = LensType::Rectilinear;
  double focalLength = 1;
  cv::Vec2d distortion;
  cv::Point2d axisOffset;
  // From EXIF or the image circle if `isFocalLengthKnown`, else that of a typical camera.
  double expectedFocalLength = 1;
  bool isFocalLengthKnown = false;
};

// A Translation model's camera starts at the origin, one unit from the surface z = 1.
struct CameraPose {
  cv::Matx33d worldToCamera = cv::Matx33d::eye();
  cv::Vec3d position;
};

struct View {
  cv::Size size;
  std::optional<double> imageCircleRadiusPx;
  int lensIndex = 0;
  CameraPose pose;
  // From the motion sensors or the surface tracker.
  std::optional<CameraPose> capturePose;
};

// The unknowns of one panorama, and the matches that constrain them.
struct CameraSolution {
  MotionModel motionModel = MotionModel::Rotation;
  std::vector<Lens> lenses;
  // By frame index.
  std::map<int, View> views;
  std::vector<FramePair> pairs;
};

// Returns the lenses that the frames' metadata suggests, with each view at its capture pose, if it has one.
CameraSolution createSolution(const SourceFrames& frames, const std::vector<int>& frameIndices,
                              MotionModel motionModel);

// Returns those of `frameIndices` that have a sensor pose or a surface offset.
std::vector<int> selectPosedFrames(const SourceFrames& frames, std::vector<int> frameIndices);
bool hasCapturePoses(const CameraSolution& solution);
// Returns the model that the frames' capture poses imply; Rotation if they have none.
MotionModel getCaptureMotionModel(const SourceFrames& frames, const std::vector<int>& frameIndices);

// Returns the angle from the surface's x axis to the camera's, clockwise.
double measureSurfaceRollRad(const CameraPose& pose);

const Lens& getFirstLens(const CameraSolution& solution);

FrameCamera buildCamera(const View& view, const Lens& lens);
FrameCameras buildCameras(const CameraSolution& solution);

// Returns the median error of all matches in reference pixels.
double measureSolutionError(const CameraSolution& solution);

}  // namespace cyclora

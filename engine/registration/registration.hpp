#pragma once

#include <filesystem>
#include <optional>
#include <string>
#include <vector>

#include "core/error.hpp"
#include "core/job_context.hpp"
#include "core/rotation.hpp"
#include "registration/alignment.hpp"

// The types mirror services/engine/registrationRequests.ts.
namespace cyclora {

constexpr int kMaxFrameCount = 3000;

struct InputFrame {
  std::string id;
  std::filesystem::path path;
  std::optional<std::string> targetId;
  std::optional<Pose> pose;
  // In frame widths.
  std::optional<cv::Point2d> surfaceOffset;
};

struct RegistrationRequest {
  std::vector<InputFrame> frames;
  bool arePosesTentative = false;
  std::filesystem::path outputDirectory;
};

struct RegisteredGroup {
  std::filesystem::path modelDirectory;
  std::vector<std::string> frameIds;
  std::vector<std::vector<std::string>> brackets;
  MotionModel motionModel = MotionModel::Rotation;
  std::vector<std::string> poorlyAlignedFrameIds;
};

struct UnreadableFrame {
  std::string frameId;
  EngineError error;
};

struct Registration {
  std::vector<RegisteredGroup> groups;
  std::vector<std::string> unusedFrameIds;
  std::vector<UnreadableFrame> unreadableFrames;
};

// Finds the panoramas among the frames and saves an Alignment for each. A failure leaves no files behind.
Registration registerFrames(const RegistrationRequest& request, const JobContext& context);

}  // namespace cyclora

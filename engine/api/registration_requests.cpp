#include "api/json_conversion.hpp"
#include "api/request_handlers.hpp"
#include "registration/registration.hpp"

namespace cyclora {
namespace {

using nlohmann::json;

InputFrame parseInputFrame(const json& value, const JobContext& context) {
  InputFrame frame{.id = value.at("id"), .path = context.resolvePath(value.at("path"))};
  if (const json& targetId = value.at("targetId"); !targetId.is_null())
    frame.targetId = targetId.get<std::string>();
  if (const json& pose = value.at("pose"); !pose.is_null()) frame.pose = pose.get<Pose>();
  if (const json& offset = value.at("surfaceOffset"); !offset.is_null()) {
    frame.surfaceOffset = cv::Point2d(offset.at("x").get<double>(), offset.at("y").get<double>());
  }
  return frame;
}

json serializeGroup(const RegisteredGroup& group, const JobContext& context) {
  return {{"modelDirectory", context.getStoredPath(group.modelDirectory)},
          {"frameIds", group.frameIds},
          {"brackets", group.brackets},
          {"motionModel", group.motionModel == MotionModel::Rotation ? "rotation" : "translation"},
          {"poorlyAlignedFrameIds", group.poorlyAlignedFrameIds}};
}

json handleRegisterFrames(const json& params, const JobContext& context) {
  RegistrationRequest request{.arePosesTentative = params.at("arePosesTentative"),
                              .outputDirectory = context.resolvePath(params.at("outputDirectory"))};
  for (const json& frame : params.at("frames")) request.frames.push_back(parseInputFrame(frame, context));

  const Registration registration = registerFrames(request, context);
  json result = {{"groups", json::array()},
                 {"unusedFrameIds", registration.unusedFrameIds},
                 {"unreadableFrames", json::array()}};
  for (const RegisteredGroup& group : registration.groups)
    result["groups"].push_back(serializeGroup(group, context));
  for (const auto& [frameId, error] : registration.unreadableFrames) {
    result["unreadableFrames"].push_back({{"frameId", frameId}, {"error", serializeError(error)}});
  }
  return result;
}

}  // namespace

RequestHandlers getRegistrationHandlers() { return {{"registerFrames", handleRegisterFrames}}; }

}  // namespace cyclora
